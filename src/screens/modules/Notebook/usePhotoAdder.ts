import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDialogs } from "../../../components/overlays/useDialogs";
import { useServices } from "../../../components/providers/useServices";
import type { PhotoSource, PickProblem } from "../../../services/photos";
import { copyPhotos, type CopyTarget, type LeftOut, type Progress } from "../../../store/notebook/copyPhotos";
import { usePhotoProblems } from "./usePhotoProblems";

type Options = CopyTarget & {
	/** The app was killed on this screen, perhaps behind the picker. */
	resumed: boolean;
	/** Stores what it takes to come back here. The picker waits for it. */
	beforePicking(): Promise<unknown>;
	afterPicking?(): unknown;
};

export type PhotoAdder = {
	/** Offers the camera and the gallery. */
	add(): Promise<void>;
	/** From the picker's opening to the end of the last copy. */
	busy: boolean;
	progress?: Progress;
	/** Resolves once no picture is being copied. */
	copied(): Promise<unknown>;
};

export function usePhotoAdder({ resumed, beforePicking, afterPicking, ...target }: Options): PhotoAdder {
	const { t } = useTranslation();
	const dialogs = useDialogs();
	const services = useServices();
	const explain = usePhotoProblems();
	const [busy, setBusy] = useState(resumed);
	const [progress, setProgress] = useState<Progress>();
	const copying = useRef<Promise<LeftOut>>(undefined);

	const receive = async (picked: string[] | PickProblem, source: PhotoSource): Promise<void> => {
		const outcome =
			typeof picked === "string" ? picked : await (copying.current = copyPhotos(services, picked, target, setProgress));
		afterPicking?.();
		setProgress(undefined);
		setBusy(false);
		if (!target.isGone()) await explain(outcome, source);
	};

	const pick = async (source: PhotoSource): Promise<void> => {
		setBusy(true);
		await beforePicking();
		await receive(await services.photos.pick(source, target.room), source);
	};

	const receiveInterrupted = useEffectEvent((picked: string[] | PickProblem) => receive(picked, "camera"));
	useEffect(() => {
		if (resumed) void services.photos.interruptedPick().then((picked) => receiveInterrupted(picked));
	}, [resumed, services]);

	const detail = t("notebook.photos.room", { count: target.room });
	const add = (): Promise<void> =>
		dialogs.menu(t("notebook.photos.add"), [
			{ icon: "camera-outline", label: t("notebook.photos.camera"), onPress: () => pick("camera") },
			{ icon: "images-outline", label: t("notebook.photos.gallery"), detail, onPress: () => pick("gallery") },
		]);

	return { add, busy, progress, copied: async () => copying.current };
}
