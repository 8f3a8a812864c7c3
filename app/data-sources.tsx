export { DataSourcesScreen as default } from "@/components/settings/data-sources-screen";
