import { importActions } from "./actions/imports";
import { createCore, type ShopperServices } from "./core";

/** The whole app without its screens. Tests and benchmarks pass their own services. */
export function createShopper(services: ShopperServices) {
  const { engine, actions } = createCore(services);
  return { engine, actions: { ...actions, ...importActions(engine) } };
}
