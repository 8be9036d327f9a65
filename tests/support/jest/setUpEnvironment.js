import { EMULATOR_ENVIRONMENT } from "../../../dev/settings.js";

Object.assign(process.env, EMULATOR_ENVIRONMENT);
