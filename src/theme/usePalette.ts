import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { memoized } from "../domain/memoized";
import { palettes, type Palette } from "./palettes";

export const PaletteContext = createContext<Palette>(palettes.basecamp);

export function usePalette(): Palette {
	return use(PaletteContext);
}

/** Makes a component's style hook. Each palette's styles are built once, for all instances. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
	const stylesIn = memoized((palette: Palette) => StyleSheet.create(build(palette)));
	return function useThemedStyles() {
		return stylesIn(usePalette());
	};
}
