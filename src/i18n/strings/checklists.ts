import { defineStrings } from "../defineStrings";

export const checklists = defineStrings({ en: {}, fr: {}, es: {} });
