export { BoardScreen as default } from "@/components/advanced/board/BoardScreen.component";
