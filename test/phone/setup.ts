jest.mock(
	"react-native-safe-area-context",
	() => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
	jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-localization", () => ({
	useLocales: jest.fn(() => [{ languageTag: "en-US", regionCode: "US" }]),
	useCalendars: jest.fn(() => [{ firstWeekday: 1, uses24hourClock: false, timeZone: "UTC" }]),
}));
