import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import Tap from "../../../../components/Tap";
import type { Picture } from "../../../../domain/notebook/form";
import { radius, space, themedStyles } from "../../../../theme";
import PhotoImage from "./PhotoImage";

const FRAME = 58;

type Props = { photos: Picture[]; current: number; onChoose(index: number): void };

/** Every photo in small, for reaching one without swiping. */
export default function Filmstrip({ photos, current, onChoose }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { width } = useWindowDimensions();
	const scroller = useRef<ScrollView>(null);
	const x = Math.max(0, space.md + (current + 0.5) * FRAME - width / 2);
	useEffect(() => scroller.current?.scrollTo({ x, animated: false }), [x]);
	return (
		<ScrollView
			ref={scroller}
			horizontal
			showsHorizontalScrollIndicator={false}
			style={styles.strip}
			contentContainerStyle={styles.content}
		>
			<View role="radiogroup" aria-label={t("notebook.photos.title")} style={styles.frames}>
				{photos.map((photo, index) => (
					<Tap
						key={photo.id}
						role="radio"
						aria-checked={index === current}
						aria-label={t("notebook.photos.label", { number: index + 1, total: photos.length })}
						onPress={() => onChoose(index)}
						style={[styles.frame, index === current && styles.current]}
					>
						<View style={styles.picture}>
							<PhotoImage name={photo.localUri} copy="thumbnail" />
						</View>
					</Tap>
				))}
			</View>
		</ScrollView>
	);
}

const useStyles = themedStyles((palette) => ({
	strip: { flexGrow: 0 },
	content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.md, paddingTop: space.sm },
	frames: { flexDirection: "row" },
	frame: {
		width: FRAME,
		height: FRAME,
		borderColor: "transparent",
		borderRadius: radius.field,
		borderWidth: 2,
		padding: 2,
	},
	current: { borderColor: palette.accent },
	picture: { flex: 1, backgroundColor: palette.chip, borderRadius: radius.field - 4, overflow: "hidden" },
}));
