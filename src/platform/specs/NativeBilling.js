/**
 * Codegen specification of the billing Turbo Module. Every method rejects when the store cannot
 * answer.
 *
 * @flow strict
 */
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type OwnershipChange = { productId: string, ownership: string };

export interface Spec extends TurboModule {
  /** Resolves to 'purchased', 'pending' or 'notOwned' from the store's cache on the device. */
  getOwnership(productId: string): Promise<string>;

  /** Resolves to the price, formatted by the store for the user's region. */
  getPrice(productId: string): Promise<string>;

  /** Resolves to 'purchased', 'pending', 'cancelled' or 'refused'. */
  purchase(productId: string): Promise<string>;

  /** Resolves like getOwnership, or to 'cancelled' when the user declines to sign in. */
  restore(productId: string): Promise<string>;

  /** Reports an update from the store, such as an approved pending purchase or a refund. */
  +onOwnershipChange: CodegenTypes.EventEmitter<OwnershipChange>;
}

export default (TurboModuleRegistry.get<Spec>('NativeBilling'): ?Spec);
