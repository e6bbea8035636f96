// The fonts come first, so that they load while the router's code runs.
import "@/domains/shell/fonts";
import "expo-router/entry";
