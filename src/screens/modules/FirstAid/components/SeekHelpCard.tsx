import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import type { Topic } from "../../../../domain/firstAid/topic";
import { space, themedStyles } from "../../../../theme";
import BandedSection from "./BandedSection";
import PointList from "./PointList";

type Props = Topic["seekHelp"];

export default function SeekHelpCard({ callNow, endTrip }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<Card style={styles.card}>
			<AppText role="heading" variant="heading" style={styles.title}>
				{t("firstAid.seekHelp")}
			</AppText>
			{callNow.length > 0 && (
				<BandedSection kind="urgent" icon="warning" title={t("firstAid.callNow")}>
					<PointList points={callNow} />
				</BandedSection>
			)}
			{endTrip.length > 0 && (
				<BandedSection kind="caution" icon="trail-sign" title={t("firstAid.endTrip")}>
					<PointList points={endTrip} />
				</BandedSection>
			)}
		</Card>
	);
}

const useStyles = themedStyles((palette) => ({
	card: { borderColor: palette.danger, borderWidth: 2, marginVertical: space.row, padding: 0, overflow: "hidden" },
	title: { paddingHorizontal: space.md, paddingVertical: space.row },
}));
