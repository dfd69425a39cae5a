export { BoardScreen as default } from "@/components/advanced/nurse-call/board/BoardScreen.component";
