import { Redirect } from "expo-router";

/** A page of its own would show no alerts and have no Duress button. */
export default function NotFound() {
  return <Redirect href="/" />;
}
