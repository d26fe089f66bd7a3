import { Platform } from "react-native";

const SLIDE_MS = 600;

/** An iOS picker can answer before it has slid away, and a sheet or dialog that opens meanwhile never appears. */
export async function pickerClosed(): Promise<void> {
	if (Platform.OS === "ios") await new Promise((resolve) => setTimeout(resolve, SLIDE_MS));
}
