import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import Field from "../../../../components/forms/Field";
import Segmented from "../../../../components/forms/Segmented";
import TitledLayer from "../../../../components/overlays/TitledLayer";
import { unitChoices } from "../../../../domain/quantities/units";
import type { Unit } from "../../../../domain/records/meal";
import { unitText } from "../../../../i18n/amountText";
import { useLocale } from "../../../../i18n/locale";
import { layout } from "../../../../theme";

type Props = { unit: Unit; onAnswer(unit: Unit): void };

export default function UnitDialog({ unit, onAnswer }: Props): ReactNode {
	const { t } = useTranslation();
	return (
		<TitledLayer title={t("meals.unit")} onClose={() => onAnswer(unit)}>
			<ScrollView contentContainerStyle={layout.page}>
				{unitChoices(useLocale().units).map(({ group, units }) => {
					const label = t(`meals.unitGroups.${group}`);
					return (
						<Field key={group} label={label}>
							<Segmented
								label={label}
								options={units}
								value={unit}
								labelOf={(each) => unitText(t, each)}
								onChange={onAnswer}
							/>
						</Field>
					);
				})}
			</ScrollView>
		</TitledLayer>
	);
}
