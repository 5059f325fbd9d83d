//! The ids of deleted accounts, kept outside the database so that a restore cannot forget them.
//! Each is an empty file: making one is atomic, so any number of servers can share the folder.

use std::{
    fs::{self, File},
    io,
    path::{Path, PathBuf},
};

use anyhow::Context;
use uuid::Uuid;

#[derive(Clone)]
pub struct DeletedAccounts {
    dir: PathBuf,
}

impl DeletedAccounts {
    pub fn open(data_dir: &Path) -> anyhow::Result<Self> {
        let dir = data_dir.join("deleted-accounts").join("v1");
        fs::create_dir_all(&dir).with_context(|| format!("cannot make {}", dir.display()))?;
        Ok(Self { dir })
    }

    pub fn contains(&self, user_id: Uuid) -> bool {
        self.dir.join(user_id.to_string()).exists()
    }

    pub fn add(&self, user_id: Uuid) -> io::Result<()> {
        File::create(self.dir.join(user_id.to_string()))?.sync_all()?;
        // A new name lasts through a power cut only once its folder has been flushed.
        if cfg!(unix) { File::open(&self.dir)?.sync_all() } else { Ok(()) }
    }

    pub fn all(&self) -> io::Result<Vec<Uuid>> {
        let mut ids = Vec::new();
        for entry in fs::read_dir(&self.dir)? {
            ids.extend(entry?.file_name().to_str().and_then(|name| name.parse::<Uuid>().ok()));
        }
        Ok(ids)
    }
}
