import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { PagerProps } from "../../src/services/pager";

export default function BrowserPager({ children, initialPage = 0, onPageChange, style }: PagerProps): ReactNode {
	const scroller = useRef<ScrollView>(null);
	const page = useRef(initialPage);
	const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
	useEffect(() => scroller.current?.scrollTo({ x: page.current * width, animated: false }), [width]);
	return (
		<View style={style} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
			<ScrollView
				ref={scroller}
				horizontal
				pagingEnabled
				tabIndex={0}
				showsHorizontalScrollIndicator={false}
				scrollEventThrottle={50}
				onScroll={({ nativeEvent }) => {
					const shown = Math.round(nativeEvent.contentOffset.x / width);
					if (width > 0 && shown !== page.current) onPageChange((page.current = shown));
				}}
			>
				{children.map((child) => (
					<View key={child.key} style={{ width, height }}>
						{child}
					</View>
				))}
			</ScrollView>
		</View>
	);
}
