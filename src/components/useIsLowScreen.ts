import { useWindowDimensions } from "react-native";

/** True where a drawing or a pinned head would push the words out of sight, as on a phone held sideways. */
export function useIsLowScreen(heightNeeded = 500): boolean {
	return useWindowDimensions().height < heightNeeded;
}
