import { createConditions } from '@/stores/conditions';

/** One run of the app. It can be killed before or after any I/O operation, after which no operation settles. */
export class SimulatedProcess {
  readonly conditions = createConditions();
  private remainingStepCount = Infinity;

  isAlive() {
    return this.remainingStepCount > 0;
  }

  isConnected() {
    return this.isAlive() && this.conditions.getState().online;
  }

  killAfterSteps(stepCount) {
    this.remainingStepCount = Math.min(this.remainingStepCount, stepCount);
  }

  async runOperation(operation) {
    await this.consumeStep();
    try {
      return await operation();
    } finally {
      await this.consumeStep();
    }
  }

  private async consumeStep() {
    this.remainingStepCount--;
    if (!this.isAlive()) await new Promise(() => {});
  }
}
