export { AdminsOnly as default } from "@/components/advanced/setup/AdminsOnly.component";
