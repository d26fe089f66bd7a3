import { useWindowDimensions } from "react-native";

/** On a small phone, or one held sideways, a drawing would push the words out of sight. */
export function useRoomForScene(heightNeeded: number): boolean {
	return useWindowDimensions().height >= heightNeeded;
}
