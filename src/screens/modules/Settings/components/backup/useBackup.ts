import { useTranslation } from "react-i18next";
import { useServices } from "../../../../../components/providers/useServices";
import { useFormat } from "../../../../../i18n/locale";
import { exportJournal } from "../../../../../store/backup/export";
import { previewRestore, restore } from "../../../../../store/backup/restore";
import { useAppDispatch, useToday } from "../../../../../store/hooks";
import { usePalette } from "../../../../../theme";
import { journalWriter } from "../journal/journalHtml";
import { useStages, type Stages } from "./useStages";

type Backup = Omit<Stages, "start"> & { startExport(): void; startRestore(): Promise<void> };

export function useBackup(): Backup {
	const { t, i18n } = useTranslation();
	const dispatch = useAppDispatch();
	const services = useServices();
	const { archive, photos } = services;
	const journal = journalWriter({
		t,
		tag: i18n.language,
		format: useFormat(),
		palette: usePalette(),
		today: useToday(),
	});
	const { start, ...stages } = useStages();

	const startExport = (): void =>
		start("export", async ({ show, onProgress }) => {
			const exported = await dispatch(exportJournal({ archive, photos }, journal, onProgress));
			const present = (shareFailed: boolean): void => show({ name: "exported", exported, shareFailed, share });
			const share = (): void => {
				present(false);
				exported.share().catch(() => present(true));
			};
			// What is missing must be read before the share sheet covers it.
			if (exported.missingPhotos > 0 || exported.hasSetAside) present(false);
			else share();
		});

	const startRestore = async (): Promise<void> => {
		const file = await archive.pick();
		if (!file) return;
		start("restore", async ({ show, onProgress, ask }) => {
			try {
				const preview = await dispatch(previewRestore(file, photos, onProgress));
				await ask((proceed) => ({ name: "preview", preview, proceed }));
				const onDamage = (count: number): Promise<void> => ask((proceed) => ({ name: "damage", count, proceed }));
				show({ name: "restored", restored: await dispatch(restore(preview, services, { onProgress, onDamage })) });
			} finally {
				file.release();
			}
		});
	};
	return { ...stages, startExport, startRestore };
}
