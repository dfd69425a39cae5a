export { JoinScreen as default } from "@/components/advanced/joining/JoinScreen.component";
