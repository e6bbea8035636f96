import { Redirect } from "expo-router";

export const UnknownRoute = () => <Redirect href="/" />;
