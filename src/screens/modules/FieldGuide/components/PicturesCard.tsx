import { useDeferredValue, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import Chip from "../../../../components/Chip";
import { useServices } from "../../../../components/providers/useServices";
import { PAPER, PICTURE_KINDS, PICTURE_SIZE } from "../../../../domain/fieldGuide/pictures";
import type { Species } from "../../../../domain/fieldGuide/species";
import { useGuideText } from "../../../../i18n/useGuideText";
import { layout, space } from "../../../../theme";
import Picture from "./Picture";

type Props = { species: Species; page: number; onPageChange(page: number): void };

export default function PicturesCard({ species, page, onPageChange }: Props): ReactNode {
	const { t } = useTranslation();
	const text = useGuideText();
	const { Pager } = useServices();
	// A pager takes its page only when it mounts, so a chip starts a new one.
	const [start, setStart] = useState({ page, key: 0 });
	// The screen opens with the plate alone, and the picture beside it is drawn next.
	const settled = useDeferredValue(true, false);
	const turnTo = (wanted: number): void => {
		if (wanted !== page) setStart({ page: wanted, key: start.key + 1 });
		onPageChange(wanted);
	};

	return (
		<View>
			<Card style={styles.paper}>
				<Pager key={start.key} initialPage={start.page} onPageChange={onPageChange} style={layout.fill}>
					{PICTURE_KINDS.map((kind, index) => (
						<View
							key={kind}
							accessible
							role="img"
							aria-label={t(`fieldGuide.pictureOf.${kind}`, { name: text(species.commonName) })}
							accessibilityIgnoresInvertColors
							style={styles.page}
						>
							{(settled || index === page) && <Picture species={species} kind={kind} />}
						</View>
					))}
				</Pager>
			</Card>
			<View role="radiogroup" aria-label={t("fieldGuide.picture")} style={styles.chips}>
				{PICTURE_KINDS.map((kind, index) => (
					<Chip
						key={kind}
						role="radio"
						label={t(`fieldGuide.pictures.${kind}`)}
						selected={index === page}
						onPress={() => turnTo(index)}
					/>
				))}
			</View>
			<View aria-live="polite">
				{PICTURE_KINDS[page] === "field" && (
					<AppText variant="small" tone="muted" style={styles.caption}>
						{text(species.fieldCaption)}
					</AppText>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	paper: {
		aspectRatio: PICTURE_SIZE.width / PICTURE_SIZE.height,
		backgroundColor: PAPER,
		overflow: "hidden",
		padding: 0,
	},
	page: { width: "100%", height: "100%" },
	chips: { ...layout.wrap, justifyContent: "center", paddingTop: space.xs },
	caption: { padding: space.xs },
});
