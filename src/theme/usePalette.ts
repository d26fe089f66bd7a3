import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { palettes, type Palette } from "./palettes";

export const PaletteContext = createContext<Palette>(palettes.basecamp);

export function usePalette(): Palette {
	return use(PaletteContext);
}

/** Makes a component's style hook. Each palette's styles are built once, for all instances. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
	const built = new WeakMap<Palette, T>();
	return function useThemedStyles() {
		const palette = usePalette();
		const styles = built.get(palette) ?? StyleSheet.create(build(palette));
		built.set(palette, styles);
		return styles;
	};
}
