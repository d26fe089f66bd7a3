import { createContext, useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { layout, space } from "../../theme";

/** The views that a form may need to bring into sight. */
type Marks = Record<"invalid" | "focused", Set<View>>;
export const FormMarksContext = createContext<Marks | undefined>(undefined);
/** For a box that grows as it is typed in. iOS keeps the cursor in sight within the box, but not within the form. */
export const RevealFocusedContext = createContext<(() => void) | undefined>(undefined);

type Props = {
	/** How many times Save was tried. Each new try scrolls to the first error. */ attempts?: number;
	children: ReactNode;
};

type Span = { top: number; bottom: number };

function measureAll(views: Set<View>, within: View | null): Promise<Span[]> {
	const measure = (view: View, parent: View): Promise<Span> =>
		new Promise((resolve) =>
			view.measureLayout(parent, (_x, top, _width, height) => resolve({ top, bottom: top + height })),
		);
	return Promise.all(within ? [...views].map((view) => measure(view, within)) : []);
}

/** A form's scrolling column. It keeps the first error, and the field being typed in, in sight. */
export default function FormScroll({ attempts = 0, children }: Props): ReactNode {
	const scroller = useRef<ScrollView>(null);
	const content = useRef<View>(null);
	const offset = useRef(0);
	const height = useRef(Infinity);
	const [marks] = useState<Marks>({ invalid: new Set(), focused: new Set() });

	useEffect(() => {
		void measureAll(marks.invalid, content.current).then((spans) => {
			const top = Math.min(...spans.map((span) => span.top));
			if (spans.length > 0) scroller.current?.scrollTo({ y: Math.max(0, top - space.md), animated: false });
		});
	}, [attempts, marks]);

	// The keyboard makes this view shorter, which can leave the focused field below it.
	const revealFocused = useCallback(async (): Promise<void> => {
		const [span] = await measureAll(marks.focused, content.current);
		if (!span || span.bottom <= offset.current + height.current) return;
		scroller.current?.scrollTo({ y: Math.min(span.top, span.bottom + space.md - height.current) });
	}, [marks]);

	return (
		<ScrollView
			ref={scroller}
			keyboardShouldPersistTaps="handled"
			scrollEventThrottle={100}
			onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
			onLayout={({ nativeEvent }) => {
				height.current = nativeEvent.layout.height;
				void revealFocused();
			}}
		>
			<View ref={content} collapsable={false} style={styles.content}>
				<FormMarksContext value={marks}>
					<RevealFocusedContext value={revealFocused}>{children}</RevealFocusedContext>
				</FormMarksContext>
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({ content: { ...layout.page, gap: space.md } });
