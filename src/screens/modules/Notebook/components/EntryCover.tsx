import { useDeferredValue, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import type { PhotoCopy } from "../../../../domain/notebook/photoSize";
import type { NotebookEntry } from "../../../../domain/records/notebook";
import { themedStyles } from "../../../../theme";
import { usePhotos } from "../usePhotos";
import DrawnCover from "./DrawnCover";
import PhotoImage from "./PhotoImage";

type Props = { entry: NotebookEntry; copy: PhotoCopy; style: StyleProp<ViewStyle> };

/** An entry's first photo, or a drawing if it has none. */
export default function EntryCover({ entry, copy, style }: Props): ReactNode {
	const styles = useStyles();
	const photos = usePhotos(entry.id);
	const cover = photos?.[0];
	// Drawings follow the words, as photos do, so that they never hold up a screen's first frame.
	const settled = useDeferredValue(true, false);
	return (
		<View style={[styles.frame, style]}>
			{cover && <PhotoImage name={cover.localUri} copy={copy} />}
			{settled && photos && !cover && <DrawnCover seed={entry.siteName + entry.date} />}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({ frame: { backgroundColor: palette.chip, overflow: "hidden" } }));
