import { buildDevServer } from './devServer';

export default function setUpTestRun() {
  if (!process.env.E2E_API_URL) buildDevServer();
}
