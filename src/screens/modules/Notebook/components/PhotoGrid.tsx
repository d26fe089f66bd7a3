import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import AppText from "../../../../components/AppText";
import FieldNote from "../../../../components/forms/FieldNote";
import Tap from "../../../../components/Tap";
import { roomLeft } from "../../../../domain/notebook/photos";
import { MAX_PHOTOS } from "../../../../domain/records/notebook";
import { COLUMN_WIDTH, layout, radius, space, themedStyles } from "../../../../theme";
import type { Album } from "../useEntryAlbum";
import AddPhotoTile from "./AddPhotoTile";
import PhotoImage from "./PhotoImage";

type Props = { album: Album; onOpen(index: number): void };

export default function PhotoGrid({ album, onOpen }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { photos } = album;
	const width = useWindowDimensions().width < COLUMN_WIDTH ? "33.33%" : "19.99%";
	const room = roomLeft(photos);
	return (
		<View style={layout.stack}>
			<View style={styles.grid}>
				{photos.map((photo, index) => (
					<View key={photo.id} style={[styles.cell, { width }]}>
						<Tap
							aria-label={t("notebook.photos.label", { number: index + 1, total: photos.length })}
							onPress={() => onOpen(index)}
							style={styles.tile}
						>
							<PhotoImage name={photo.localUri} copy="thumbnail" />
						</Tap>
						{index === 0 && (
							<View style={styles.tag}>
								<AppText variant="tiny" maxFontSizeMultiplier={1.2}>
									{t("notebook.photos.cover")}
								</AppText>
							</View>
						)}
					</View>
				))}
				{room > 0 && (
					<View style={[styles.cell, styles.rest, { width }]}>
						<AddPhotoTile adder={album} />
					</View>
				)}
			</View>
			<FieldNote
				icon="images-outline"
				text={room > 0 ? t("notebook.photos.room", { count: room }) : t("notebook.photos.full", { limit: MAX_PHOTOS })}
			/>
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.xs },
	cell: { padding: space.xs },
	rest: { flexGrow: 1 },
	tile: { aspectRatio: 1, backgroundColor: palette.chip, borderRadius: radius.field, overflow: "hidden" },
	tag: {
		position: "absolute",
		pointerEvents: "none",
		left: 10,
		top: 10,
		backgroundColor: palette.card,
		borderRadius: radius.round,
		paddingHorizontal: space.sm,
		paddingVertical: 3,
	},
}));
