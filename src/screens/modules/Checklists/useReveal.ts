import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef, type RefObject } from "react";
import type { FlatList } from "react-native";

/** Long enough for a new row to be laid out. */
const LAYOUT_MS = 80;

type Reveal = {
	reveal(key: string): void;
	/** Call when the camper touches the list, so that it never scrolls under a thumb. */
	stop(): void;
	onScrollToIndexFailed(): void;
};

/** Scrolls a row into sight. Rows differ in height, so one that is not drawn yet is reached a stretch at a time. */
export function useReveal<Row extends { key: string }>(list: RefObject<FlatList<Row> | null>, rows: Row[]): Reveal {
	const latest = useRef(rows);
	const wanted = useRef<{ key: string; timer: ReturnType<typeof setTimeout> }>(undefined);
	useEffect(() => void (latest.current = rows), [rows]);

	const stop = useCallback(() => clearTimeout(wanted.current?.timer), []);
	useFocusEffect(useCallback(() => stop, [stop]));

	const reveal = (key: string): void => {
		stop();
		const scroll = (): void => {
			const index = latest.current.findIndex((row) => row.key === key);
			if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
		};
		wanted.current = { key, timer: setTimeout(scroll, LAYOUT_MS) };
	};
	const onScrollToIndexFailed = (): void => {
		list.current?.scrollToEnd({ animated: false });
		if (wanted.current) reveal(wanted.current.key);
	};
	return { reveal, stop, onScrollToIndexFailed };
}
