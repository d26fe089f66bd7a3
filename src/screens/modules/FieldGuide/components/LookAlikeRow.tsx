import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import Tap from "../../../../components/Tap";
import { useRootNavigation } from "../../../../components/useRootNavigation";
import { findSpecies } from "../../../../content/fieldGuide";
import type { LookAlike } from "../../../../domain/fieldGuide/species";
import { useGuideText } from "../../../../i18n/useGuideText";
import { layout, space } from "../../../../theme";
import Thumbnail from "./Thumbnail";

type Props = { lookAlike: LookAlike };

/** How to tell two species apart. It opens the other one if the guide has it. */
export default function LookAlikeRow({ lookAlike }: Props): ReactNode {
	const text = useGuideText();
	const navigation = useRootNavigation();
	const other = lookAlike.id === undefined ? undefined : findSpecies(lookAlike.id);
	const difference = <AppText>{text(lookAlike.text)}</AppText>;
	if (!other) return <View style={styles.row}>{difference}</View>;
	return (
		<Tap onPress={() => navigation.push("SpeciesDetail", { speciesId: other.id })} style={styles.row}>
			<View style={styles.link}>
				<Thumbnail species={other} width={80} />
				<AppText variant="strong" tone="accent" style={layout.fill}>
					{text(other.commonName)}
				</AppText>
				<Icon name="chevron-forward" tone="muted" size={18} />
			</View>
			{difference}
		</Tap>
	);
}

const styles = StyleSheet.create({
	row: { gap: space.sm, paddingVertical: space.row },
	link: { ...layout.row, gap: space.row },
});
