import { useRootNavigation } from "../../../components/useRootNavigation";

/** Opens a topic over the current screen, so that Back returns to the step that led there. */
export function useOpenTopic(): (topicId: string) => void {
	const navigation = useRootNavigation();
	return (topicId) => {
		// A trembling hand taps twice, and the second tap comes after this screen has lost the focus.
		if (navigation.isFocused()) navigation.push("FirstAidTopic", { topicId });
	};
}
