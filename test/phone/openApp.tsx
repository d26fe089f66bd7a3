import { act, configure, render, screen, userEvent, within } from "@testing-library/react-native";
import { Modal } from "react-native";
import App from "../../App";
import DevicePager from "../../src/device/DevicePager";
import type { Plan } from "../../src/domain/records/change";
import type { Services } from "../../src/services";
import { changeSettings } from "../../src/store/settings";
import { launch, newId, run } from "../helpers/store";
import { memoryArchive } from "../standIns/memoryArchive";
import { memoryOrientation } from "../standIns/memoryOrientation";
import { memoryPhotos } from "../standIns/memoryPhotos";
import { memoryStorage } from "../standIns/memoryStorage";
import { scriptedPurchase } from "../standIns/scriptedPurchase";

const TODAY = "2027-06-27";

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T10:00`) }));
afterEach(() => jest.useRealTimers());

/** Lets that much time pass on the fake clock. */
export const pass = (milliseconds = 400) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Launches the whole app on stand-ins. Pass the returned `storage` to a second call to restart it. */
export async function openApp({
	seed,
	premium,
	...given
}: Partial<Services> & { seed?: Plan; premium?: boolean } = {}) {
	const services: Services = {
		storage: memoryStorage(),
		newId,
		connectPurchase: scriptedPurchase(),
		location: { requestAccess: async () => false, lastKnown: jest.fn(), watch: jest.fn() },
		orientation: memoryOrientation(),
		photos: memoryPhotos(),
		archive: memoryArchive(),
		system: {
			shareText: jest.fn(async () => {}),
			copyText: jest.fn(),
			openSettings: jest.fn(),
			dial: jest.fn(async () => {}),
		},
		Pager: DevicePager,
		...given,
	};
	if (seed || premium) {
		const store = await launch(services.storage, TODAY);
		if (seed) await run(store, seed);
		if (premium) await (await store.dispatch(changeSettings({ premiumOwned: true })))?.saved;
	}
	render(<App services={services} />);
	await pass();
	return services;
}

/** Reports each hidden modal as gone, which iOS does and Jest's Modal does not. */
export async function finishHiding() {
	const hidden = screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible === false);
	await act(async () => hidden.forEach(({ props }) => props.onDismiss()));
}

/** A covered sheet's aria-hidden, which a phone's Modal drops, would hide the dialog inside it from a plain query. */
export function control(name: string | RegExp, role = "button") {
	const [, dialogOverSheet] = screen.UNSAFE_queryAllByType(Modal);
	configure({ defaultIncludeHiddenElements: !!dialogOverSheet });
	try {
		return (dialogOverSheet ? within(dialogOverSheet) : screen).getAllByRole(role, { name }).at(-1);
	} finally {
		configure({ defaultIncludeHiddenElements: false });
	}
}

export async function tap(name: string | RegExp, role = "button") {
	await userEvent.press(control(name, role));
	await finishHiding();
	await pass();
}

export async function type(label: string, text: string) {
	await userEvent.paste(screen.getByLabelText(label), text);
}
