export { RaiseScreen as default } from "@/components/advanced/raise/RaiseScreen.component";
