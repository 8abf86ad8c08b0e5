"""An event loop whose time moves only when a test moves it."""

import asyncio


class VirtualTimeLoop(asyncio.SelectorEventLoop):
    """Tests are synchronous: the loop runs only inside `run_until_idle` and `advance_time`."""

    def __init__(self, clock):
        super().__init__()
        self._clock = clock
        self._time_sec = 0.0
        self._thread_jobs = set()

    def time(self):
        return self._time_sec

    def run_in_executor(self, executor, function, *args):
        job = super().run_in_executor(executor, function, *args)
        self._thread_jobs.add(job)
        job.add_done_callback(self._thread_jobs.discard)
        return job

    def run_until_idle(self, *, wait_for_threads=True):
        self.run_until_complete(self._wait_until_idle(wait_for_threads))

    def advance_time(self, duration_sec):
        """Moves the wall clock too."""
        self._time_sec += duration_sec
        self._clock.shift(duration_sec)
        self.run_until_idle()

    def cancel_tasks(self):
        while tasks := asyncio.all_tasks(self):
            for task in tasks:
                task.cancel()
            self.run_until_idle()

    async def _wait_until_idle(self, wait_for_threads):
        await asyncio.sleep(0)
        while self._ready or (wait_for_threads and self._thread_jobs):
            await (asyncio.sleep(0) if self._ready else asyncio.wait(self._thread_jobs))
