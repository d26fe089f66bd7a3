import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "../../theme";
import ActionRow, { type Action } from "../ActionRow";
import RowsCard from "../RowsCard";
import TitledLayer from "./TitledLayer";

type Props = { title: string; actions: Action[]; onAnswer(chosen: Action | undefined): void };

export default function MenuSheet({ title, actions, onAnswer }: Props): ReactNode {
	return (
		<TitledLayer title={title} onClose={() => onAnswer(undefined)}>
			<ScrollView contentContainerStyle={styles.body}>
				<RowsCard>
					{actions.map((action, index) => (
						<ActionRow key={index} {...action} onPress={() => onAnswer(action)} />
					))}
				</RowsCard>
			</ScrollView>
		</TitledLayer>
	);
}

const styles = StyleSheet.create({ body: { padding: space.md, paddingTop: space.xs } });
