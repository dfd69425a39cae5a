import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import { Icon } from "./Icon.component";

/** The mark at the end of a row that can be chosen. */
export function Tick({ checked }: { checked: boolean }) {
  return (
    <Icon
      icon={checked ? CheckCircleIcon : CircleIcon}
      size={28}
      colour="accentText"
      weight={checked ? "fill" : "regular"}
    />
  );
}
