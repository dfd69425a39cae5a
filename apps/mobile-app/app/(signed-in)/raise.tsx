export { RaiseScreen as default } from "@/components/advanced/nurse-call/RaiseScreen.component";
