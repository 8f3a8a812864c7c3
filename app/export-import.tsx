export { ExportImportScreen as default } from "@/components/archive/export-import-screen";
