import { useWindowDimensions } from "react-native";

const LOW_HEIGHT = 500;

/** True on a phone held sideways, where a drawing or a pinned head would push the words out of sight. */
export function useIsLowScreen(): boolean {
	return useWindowDimensions().height < LOW_HEIGHT;
}
