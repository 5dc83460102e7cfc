use std::process::{Child, Command, ExitStatus};

use rustix::process::{Pid, Signal, kill_process};
use serde_json::Value;
use tempfile::NamedTempFile;

use super::wait_for;

/// The server's binary as a child process, killed on drop.
pub struct ServerProcess {
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    /// `settings` is the process's whole environment. The last value of a name applies.
    pub fn spawn<'a>(settings: impl IntoIterator<Item = (&'a str, &'a str)>) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let child = Command::new(env!("CARGO_BIN_EXE_second-pour-server"))
            .env_clear()
            .envs(settings)
            .stdout(log_file.as_file().try_clone().unwrap())
            .stderr(log_file.as_file().try_clone().unwrap())
            .spawn()
            .unwrap();
        Self { child, log_file }
    }

    /// Returns standard output and standard error so far.
    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    pub fn find_log_entry(&self, message: &str) -> Option<Value> {
        self.read_log()
            .lines()
            .filter_map(|line| serde_json::from_str::<Value>(line).ok())
            .find(|entry| entry["message"] == message)
    }

    pub async fn wait_for_log_entry(&self, message: &str) -> Value {
        wait_for(async || self.find_log_entry(message)).await
    }

    /// Returns the address that the server listens on, or its log if it exits with a failure.
    pub async fn wait_for_startup(&mut self) -> Result<String, String> {
        wait_for(async || {
            if let Some(status) = self.child.try_wait().unwrap() {
                assert!(!status.success());
                return Some(Err(self.read_log()));
            }
            let entry = self.find_log_entry("listening")?;
            Some(Ok(entry["address"].as_str().unwrap().to_owned()))
        })
        .await
    }

    pub fn send_signal(&self, signal: Signal) {
        kill_process(Pid::from_child(&self.child), signal).unwrap();
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_for(async || self.child.try_wait().unwrap()).await
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
        if std::thread::panicking() {
            eprintln!("server log:\n{}", self.read_log());
        }
    }
}
