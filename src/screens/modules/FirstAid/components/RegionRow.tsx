import { memo, type ReactNode } from "react";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import Tap from "../../../../components/Tap";
import { emergencyNumbers } from "../../../../domain/firstAid/emergencyNumbers";
import type { Region } from "../../../../domain/firstAid/regions";
import { layout, space, themedStyles } from "../../../../theme";
import { useGuideText } from "../../../../i18n/useGuideText";

type Props = { region: Region; chosen: boolean; onChoose(code: string): void };

export default memo(function RegionRow({ region: { code, name }, chosen, onChoose }: Props): ReactNode {
	const styles = useStyles();
	const text = useGuideText();
	return (
		<Tap role="radio" aria-checked={chosen} onPress={() => onChoose(code)} style={styles.row}>
			<AppText variant={chosen ? "strong" : "body"} tone={chosen ? "accent" : "text"} style={layout.fill}>
				{text(name)}
			</AppText>
			{chosen && <Icon name="checkmark" tone="accent" />}
			<AppText variant="strong" tone="muted">
				{emergencyNumbers(code).emergency}
			</AppText>
		</Tap>
	);
});

const useStyles = themedStyles((palette) => ({
	row: { ...layout.row, minHeight: 50, borderBottomColor: palette.border, borderBottomWidth: 1, padding: space.xs },
}));
