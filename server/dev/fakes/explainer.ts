import type {Explainer} from '../../src/explanation/explainer';
import type {
  Explanation,
  ExplanationRequest,
} from '../../src/explanation/schemas';

/** Answers every request with `explanation`, and records it in `requests`. */
export function createFakeExplainer(
  explanation: Explanation | null = null,
): Explainer & {requests: ExplanationRequest[]} {
  const requests: ExplanationRequest[] = [];
  return {
    requests,
    async explainText(request) {
      requests.push(request);
      return explanation;
    },
  };
}
