//! Runs concurrent requests for one statement as a single call of it. The database spends more on
//! the round trip, the executor's start-up and the commit than on a row.
//!
//! Nothing is cached or delayed: an input waits only while `MAX_CONCURRENT_CALLS` calls are running,
//! its call starts after it arrived, and its output is returned after that call has committed.

use std::collections::HashMap;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use sqlx::PgPool;
use tokio::sync::{Semaphore, mpsc, oneshot};
use tokio::time::timeout;

const MAX_CONCURRENT_CALLS: usize = 3;
const MAX_INPUTS_PER_CALL: usize = 64;
/// Bounds a request's wait, and the time for which an unresponsive connection blocks other calls.
const TIMEOUT: Duration = Duration::from_secs(15);

/// A call's outputs by the position of their input, counted from 1 as by `WITH ORDINALITY`.
pub type Outputs<Output> = HashMap<i64, Output>;

type OutputSender<Output> = oneshot::Sender<anyhow::Result<Option<Output>>>;

pub struct Coalescer<Input, Output> {
    queue: mpsc::UnboundedSender<(Input, OutputSender<Output>)>,
}

impl<Input: Send + 'static, Output: Send + 'static> Coalescer<Input, Output> {
    /// Starts a task that ends when the coalescer is dropped. A call's error fails all of its
    /// inputs, so no single input may cause one, or make the call wait for a lock.
    pub fn spawn<Call>(
        pool: PgPool,
        start_call: impl Fn(PgPool, Vec<Input>) -> Call + Send + 'static,
    ) -> Self
    where
        Call: Future<Output = sqlx::Result<Outputs<Output>>> + Send + 'static,
    {
        let (queue, mut receiver) = mpsc::unbounded_channel::<(Input, OutputSender<Output>)>();
        tokio::spawn(async move {
            let semaphore = Arc::new(Semaphore::new(MAX_CONCURRENT_CALLS));
            let mut requests = Vec::new();
            while let Ok(permit) = semaphore.clone().acquire_owned().await
                && receiver.recv_many(&mut requests, MAX_INPUTS_PER_CALL).await > 0
            {
                requests.retain(|(_, sender)| !sender.is_closed());
                if requests.is_empty() {
                    continue;
                }
                let (inputs, senders) = requests.drain(..).unzip();
                let call = start_call(pool.clone(), inputs);
                tokio::spawn(async move {
                    if let Ok(result) = timeout(TIMEOUT, call).await {
                        send_outputs(senders, result);
                    }
                    drop(permit);
                });
            }
        });
        Self { queue }
    }

    /// Returns `None` if the call has no output for `input`.
    pub async fn execute(&self, input: Input) -> anyhow::Result<Option<Output>> {
        let (sender, receiver) = oneshot::channel();
        // A failure drops `sender`, which `receiver` reports.
        let _ = self.queue.send((input, sender));
        timeout(TIMEOUT, receiver)
            .await
            .context("coalesced statement timed out")?
            .context("coalesced statement was aborted")?
    }
}

fn send_outputs<Output>(
    senders: Vec<OutputSender<Output>>,
    mut result: sqlx::Result<Outputs<Output>>,
) {
    for (position, sender) in (1..).zip(senders) {
        // A failure means that the client has disconnected.
        let _ = sender.send(match &mut result {
            Ok(outputs) => Ok(outputs.remove(&position)),
            Err(error) => Err(anyhow!("{error}")),
        });
    }
}

#[cfg(test)]
mod tests {
    use std::sync::Mutex;

    use super::*;

    type RecordedCalls = Arc<Mutex<Vec<Vec<i64>>>>;

    /// Doubles even inputs, has no output for odd ones, and fails on 0. Records each call's inputs.
    fn spawn_doubler() -> (Coalescer<i64, i64>, RecordedCalls) {
        let calls = Arc::new(Mutex::new(Vec::new()));
        let recorded_calls = calls.clone();
        let unused_pool = PgPool::connect_lazy("postgres://localhost").unwrap();
        let coalescer = Coalescer::spawn(unused_pool, move |_, inputs: Vec<i64>| {
            recorded_calls.lock().unwrap().push(inputs.clone());
            async move {
                if inputs.contains(&0) {
                    return Err(sqlx::Error::PoolClosed);
                }
                let even_inputs = (1..).zip(inputs).filter(|(_, input)| input % 2 == 0);
                Ok(even_inputs
                    .map(|(position, input)| (position, input * 2))
                    .collect())
            }
        });
        (coalescer, calls)
    }

    #[tokio::test]
    async fn concurrent_inputs_share_a_call_and_each_gets_its_own_output() {
        let (coalescer, calls) = spawn_doubler();

        let outputs = tokio::try_join!(
            coalescer.execute(2),
            coalescer.execute(3),
            coalescer.execute(4)
        );

        assert_eq!(outputs.unwrap(), (Some(4), None, Some(8)));
        assert_eq!(*calls.lock().unwrap(), [[2, 3, 4]]);
    }

    #[tokio::test]
    async fn an_error_fails_every_input_of_its_call_and_no_later_one() {
        let (coalescer, _) = spawn_doubler();

        let (first, second) = tokio::join!(coalescer.execute(0), coalescer.execute(2));

        assert!(first.is_err() && second.is_err());
        assert_eq!(coalescer.execute(2).await.unwrap(), Some(4));
    }

    #[tokio::test]
    async fn an_abandoned_input_is_not_executed() {
        let (coalescer, calls) = spawn_doubler();
        tokio::select! {
            biased;
            _ = coalescer.execute(2) => {}
            () = async {} => {}
        }

        coalescer.execute(4).await.unwrap();

        assert_eq!(*calls.lock().unwrap(), [[4]]);
    }
}
