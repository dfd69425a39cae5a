import "./lib/i18n/i18n";
import { startServices } from "./services/start";
import "expo-router/entry";

// Outside the router, since Android can start the app with no screen at all.
startServices();
