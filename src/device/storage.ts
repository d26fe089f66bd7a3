import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StorageService } from "../services/storage";

/**
 * iOS keeps values of up to 1,024 characters in a shared manifest and longer ones in files. When a value shrinks
 * across that line it deletes the file before it saves the manifest, and a kill in between loses the value. Trailing
 * spaces, which JSON ignores, keep every value in a file that is replaced atomically.
 */
const OWN_FILE_LENGTH = 1025;

export const deviceStorage: StorageService = {
	keys: () => AsyncStorage.getAllKeys(),
	get: (key) => AsyncStorage.getItem(key),
	set: (key, value) => AsyncStorage.setItem(key, value.padEnd(OWN_FILE_LENGTH)),
	remove: (key) => AsyncStorage.removeItem(key),
};
