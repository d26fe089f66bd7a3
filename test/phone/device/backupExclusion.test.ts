import { requireOptionalNativeModule } from "expo";
import { excludeFromBackup } from "../../../modules/backup-exclusion";

jest.mock("expo", () => ({ requireOptionalNativeModule: jest.fn() }));

test("hands the folder to the native module", () => {
	const native = { excludeFromBackup: jest.fn() };
	requireOptionalNativeModule.mockImplementation((name) => (name === "BackupExclusion" ? native : null));
	excludeFromBackup("file:///documents/photos/");
	expect(native.excludeFromBackup).toHaveBeenCalledWith("file:///documents/photos/");
});

test("does nothing where the module is absent", () => {
	requireOptionalNativeModule.mockReturnValue(null);
	expect(() => excludeFromBackup("file:///documents/photos/")).not.toThrow();
});
