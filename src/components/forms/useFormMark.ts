import { use, useLayoutEffect, type RefObject } from "react";
import type { View } from "react-native";
import { FormMarksContext } from "./FormScroll";

/** Tells the surrounding form, while `on`, that this view has an error or the focus. */
export function useFormMark(ref: RefObject<View | null>, mark: "invalid" | "focused", on: boolean): void {
	const views = use(FormMarksContext)?.[mark];
	useLayoutEffect(() => {
		const view = ref.current;
		if (!on || !view) return;
		views?.add(view);
		return () => void views?.delete(view);
	}, [ref, views, on]);
}
