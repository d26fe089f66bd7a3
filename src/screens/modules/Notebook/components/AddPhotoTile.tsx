import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import ProgressBar from "../../../../components/ProgressBar";
import Tap from "../../../../components/Tap";
import { radius, space, themedStyles } from "../../../../theme";
import type { PhotoAdder } from "../usePhotoAdder";

type Props = { adder: PhotoAdder };

/** The way to the camera and the gallery. It shows the progress while pictures are copied. */
export default function AddPhotoTile({ adder: { add, busy, progress } }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	if (progress) {
		return (
			<View role="status" aria-live="polite" style={[styles.tile, styles.copying]}>
				<AppText variant="captionStrong" center>
					{t("notebook.photos.copying", { number: progress.done + 1, total: progress.total })}
				</AppText>
				<ProgressBar done={progress.done + 0.5} total={progress.total} />
			</View>
		);
	}
	return (
		<Tap
			aria-label={t("notebook.photos.add")}

			disabled={busy}
			onPress={add}
			style={[styles.tile, styles.add]}
		>
			<Icon name="camera-outline" tone="accent" size={24} />
			<AppText variant="captionStrong" tone="accent" center>
				{t("notebook.photos.add")}
			</AppText>
		</Tap>
	);
}

const useStyles = themedStyles((palette) => ({
	tile: {
		flexGrow: 1,
		justifyContent: "center",
		minHeight: 88,
		borderColor: palette.accent,
		borderRadius: radius.field,
		borderStyle: "dashed",
		borderWidth: 1,
	},
	add: { alignItems: "center", gap: space.xs, padding: space.sm },
	copying: { gap: space.sm, padding: space.sm },
}));
