import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Icon, { type IconName } from "../../../../components/Icon";
import { layout, space, usePalette } from "../../../../theme";

const KINDS = {
	case: { ground: "accent", tone: "onAccent" },
	urgent: { ground: "dangerTint", tone: "danger" },
	caution: { ground: "chip", tone: "text" },
} as const;

type Props = { title?: string; kind: keyof typeof KINDS; icon?: IconName; children: ReactNode };

/** Part of a card, under a coloured band whose title says when that part applies. */
export default function BandedSection({ title, kind, icon, children }: Props): ReactNode {
	const { ground, tone } = KINDS[kind];
	const backgroundColor = usePalette()[ground];
	return (
		<View role="group" aria-label={title}>
			{title !== undefined && (
				<View style={[styles.band, { backgroundColor }]}>
					{icon && <Icon name={icon} tone={tone} size={20} />}
					<AppText role="heading" variant={kind === "case" ? "heading" : "strong"} tone={tone} style={layout.fill}>
						{title}
					</AppText>
				</View>
			)}
			<View style={styles.body}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	band: { ...layout.row, paddingHorizontal: space.md, paddingVertical: 10 },
	body: { gap: 14, padding: space.md },
});
