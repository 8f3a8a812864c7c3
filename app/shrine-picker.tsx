export { ShrinePickerScreen as default } from "@/components/shrine-list/shrine-picker-screen";
