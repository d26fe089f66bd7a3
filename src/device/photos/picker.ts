import * as ImagePicker from "expo-image-picker";
import type { PhotoService, PickProblem } from "../../services/photos";
import { pickerClosed } from "../pickerClosed";
import { isDiskFull } from "./folder";

/** Android 7 to 9 also ask for storage when the camera opens, and report a refusal as an error. */
function problemOf({ code = "" }: { code?: string }): PickProblem {
	if (/REJECTED_PERMISSIONS|MISSING_\w+_PERMISSION/.test(code)) return "denied";
	if (isDiskFull()) return "diskFull";
	return /FAILED_TO_(READ|PICK|WRITE)/.test(code) ? "unreadable" : "unavailable";
}

function urisOf({ assets }: ImagePicker.ImagePickerResult): string[] {
	return assets?.map(({ uri }) => uri) ?? [];
}

async function takePhoto(): Promise<string[] | PickProblem> {
	if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return "denied";
	return urisOf(await ImagePicker.launchCameraAsync({ mediaTypes: "images" }));
}

/** The system's picker hands over only what is chosen, so it needs no permission. */
async function chooseFromGallery(selectionLimit: number): Promise<string[]> {
	const several = { allowsMultipleSelection: selectionLimit > 1, orderedSelection: true, selectionLimit };
	return urisOf(await ImagePicker.launchImageLibraryAsync({ mediaTypes: "images", ...several }));
}

export const devicePicker: Pick<PhotoService, "pick" | "interruptedPick"> = {
	async pick(source, limit) {
		// Said before the shutter: a photo taken here is in no gallery to be fetched from later.
		if (isDiskFull()) return "diskFull";
		return (source === "camera" ? takePhoto() : chooseFromGallery(limit)).catch(problemOf).finally(pickerClosed);
	},
	interruptedPick: () =>
		ImagePicker.getPendingResultAsync().then((result) => {
			if (!result) return [];
			return "code" in result ? problemOf(result) : urisOf(result);
		}, problemOf),
};
