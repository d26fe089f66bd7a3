import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import EmptyState from "../../../../../components/EmptyState";
import SearchField from "../../../../../components/forms/SearchField";
import { listProps } from "../../../../../components/frame/listProps";
import Sheet from "../../../../../components/overlays/Sheet";
import { searchSky } from "../../../../../domain/starMap/searchSky";
import type { Sky } from "../../../../../domain/starMap/skyNow";
import type { SkyObject } from "../../../../../domain/starMap/skyObject";
import { space, usePalette } from "../../../../../theme";
import ObjectRow from "./ObjectRow";

type Props = { sky: Sky; onChoose(object: SkyObject): void; onClose(): void };

/** The field does not take the focus: the system's keyboard cannot be made red, and the list often suffices. */
export default function SearchSheet({ sky, onChoose, onClose }: Props): ReactNode {
	const { t } = useTranslation();
	const { accent } = usePalette();
	const [query, setQuery] = useState("");
	const found = useMemo(() => searchSky(sky, query), [sky, query]);
	return (
		<Sheet title={t("starMap.search.title")} scroll={false} onClose={onClose}>
			<View style={styles.body}>
				<SearchField
					label={t("starMap.search.field")}
					value={query}
					onChangeText={setQuery}
					selectionColor={accent}
					style={styles.field}
				/>
				<FlatList
					{...listProps}
					key={query}
					data={found}
					showsVerticalScrollIndicator={false}
					renderItem={({ item }) => <ObjectRow sky={sky} object={item} onChoose={onChoose} />}
					ListEmptyComponent={
						<EmptyState icon="telescope" title={t("starMap.search.none")} message={t("starMap.search.advice")} />
					}
				/>
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	// A steady height, so that the field stays put while the list shortens.
	body: { height: 560, flexShrink: 1 },
	field: { marginHorizontal: space.md, marginBottom: space.sm },
});
