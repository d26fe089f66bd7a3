import { backupScenes } from "./backup";
import { checklistsScenes } from "./checklists";
import { fieldGuideScenes } from "./fieldGuide";
import { firstAidScenes } from "./firstAid";
import { mealsScenes } from "./meals";
import { notebookScenes } from "./notebook";
import type { Scene } from "./scene";
import { skyScenes } from "./sky";
import { starMapScenes } from "./starMap";
import { tripScenes } from "./trips";

export const SCENES: Scene[] = [
	tripScenes,
	checklistsScenes,
	mealsScenes,
	notebookScenes,
	backupScenes,
	skyScenes,
	starMapScenes,
	firstAidScenes,
	fieldGuideScenes,
].flat();
