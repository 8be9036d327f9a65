import moment from "moment-timezone/moment-timezone.js";
import { TIME_ZONE_DATA } from "./timeZoneData.js";

// The app and the server import moment from here. The package's main entry would add its full data to the bundle.
moment.tz.load(TIME_ZONE_DATA);

export { moment };
