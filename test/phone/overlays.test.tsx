import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useImperativeHandle } from "react";
import { I18nextProvider } from "react-i18next";
import { Modal, Platform } from "react-native";
import DialogProvider from "../../src/components/overlays/DialogProvider";
import Sheet from "../../src/components/overlays/Sheet";
import { useDialogs } from "../../src/components/overlays/useDialogs";
import { createI18n } from "../../src/i18n";
import { control, finishHiding, pass, tap } from "./openApp";

const ios = Platform.OS === "ios";

function Asker({ ref }) {
	const dialogs = useDialogs();
	useImperativeHandle(ref, () => dialogs);
	return null;
}

function mount(children = null) {
	const ref = { current: undefined };
	render(
		<I18nextProvider i18n={createI18n("en-US")}>
			<DialogProvider>
				<Asker ref={ref} />
				{children}
			</DialogProvider>
		</I18nextProvider>,
	);
	return ref.current;
}

const pressBack = () => act(async () => void screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose());

test("Back closes the top layer only, and on iOS a sheet outlasts the dialog over it", async () => {
	const onClose = jest.fn();
	mount(<Sheet title="Rename" dirty onClose={onClose} />);
	await pressBack();
	await pressBack();
	await finishHiding();
	await pass();
	expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
	expect(onClose).not.toHaveBeenCalled();

	await pressBack();
	fireEvent.press(control("Discard"));
	await pass();
	expect(onClose).toHaveBeenCalledTimes(ios ? 0 : 1);
	await finishHiding();
	expect(onClose).toHaveBeenCalledTimes(1);
});

test("a message that interrupts a menu replaces it, and on iOS waits for it to leave", async () => {
	const dialogs = mount();
	await act(async () => void dialogs.menu("Add photo", []));
	await act(async () => void dialogs.tell("Storage is full"));
	expect(screen.queryAllByText("Storage is full")).toHaveLength(ios ? 0 : 1);
	await finishHiding();
	await pass();
	expect(screen.getByText("Storage is full")).toBeOnTheScreen();
	expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("a question asked twice by a double tap leaves no one waiting", async () => {
	const dialogs = mount();
	const answers = [];
	const ask = () => dialogs.confirm({ title: "Stop?", confirm: "Stop" }).then((answer) => answers.push(answer));
	await act(async () => void ask());
	await act(async () => void ask());
	await tap("Stop");
	expect(answers).toEqual([false, true]);
});

test("an answer arrives even if the phone never reports the dialog gone", async () => {
	const dialogs = mount();
	const answered = jest.fn();
	await act(async () => void dialogs.tell("Saved").then(answered));
	await pressBack();
	await pass(1000);
	expect(answered).toHaveBeenCalled();
});

test("a choice takes effect as soon as its menu is gone, before anything else can be tapped", async () => {
	const dialogs = mount();
	const onPress = jest.fn();
	await act(async () => void dialogs.menu("Checklist", [{ icon: "add", label: "Canoe", onPress }]));
	await act(async () => fireEvent.press(control("Canoe")));
	await finishHiding();
	expect(onPress).toHaveBeenCalledTimes(1);
});
