/** An entry of assets/licenses.json: the components that share one licence text. */
export interface LicenseGroup {
  /** An SPDX identifier. */
  licenseName: string;
  components: { name: string; copyright: string }[];
  terms: string;
}
