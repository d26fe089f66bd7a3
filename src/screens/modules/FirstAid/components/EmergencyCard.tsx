import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../components/AppText";
import Button from "../../../../components/Button";
import Card from "../../../../components/Card";
import Icon from "../../../../components/Icon";
import Tap from "../../../../components/Tap";
import { loadRegions } from "../../../../content/firstAid/regions";
import { emergencyNumbers } from "../../../../domain/firstAid/emergencyNumbers";
import { layout, radius, space, themedStyles } from "../../../../theme";
import { useDial } from "../useDial";
import { useGuideText } from "../../../../i18n/useGuideText";

type Props = { region?: string; onChangeRegion(): void };

const REGIONS_WITH_NOTES = ["CA", "FR", "GB"] as const;

export default function EmergencyCard({ region, onChangeRegion }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const text = useGuideText();
	const dial = useDial();
	const { emergency, isLocal } = emergencyNumbers(region);
	const name = loadRegions().find(({ code }) => code === region)?.name;
	const country = name ? text(name) : t("firstAid.call.noCountry");
	const note = isLocal ? REGIONS_WITH_NOTES.find((code) => code === region) : "unknown";
	return (
		<Card style={layout.stack}>
			<Tap aria-label={t("firstAid.call.changeCountry", { country })} onPress={onChangeRegion} style={styles.country}>
				<Icon name="earth" tone="muted" size={20} />
				<AppText variant="strong" style={layout.fill}>
					{country}
				</AppText>
				<AppText variant="smallStrong" tone="accent">
					{t("firstAid.call.change")}
				</AppText>
			</Tap>
			<View accessible style={styles.number}>
				<AppText variant="label" tone="muted" center>
					{t("firstAid.call.number")}
				</AppText>
				<AppText selectable variant="hero" tone="danger" center style={styles.digits}>
					{emergency}
				</AppText>
			</View>
			<Button
				kind="urgent"
				icon="call"
				label={t("firstAid.call.dial", { number: emergency })}
				onPress={() => dial(emergency)}
				style={styles.dial}
			/>
			{note && (
				<AppText variant="small" tone="muted" center>
					{t(`firstAid.call.notes.${note}`)}
				</AppText>
			)}
		</Card>
	);
}

const useStyles = themedStyles((palette) => ({
	country: {
		...layout.row,
		backgroundColor: palette.chip,
		borderRadius: radius.field,
		paddingHorizontal: space.row,
		paddingVertical: space.xs,
	},
	number: { paddingTop: space.xs },
	digits: { fontSize: 56, lineHeight: 64 },
	dial: { minHeight: 60 },
}));
