export { AdminsOnly as default } from "@/components/advanced/directory/AdminsOnly.component";
